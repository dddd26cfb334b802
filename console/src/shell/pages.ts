import {
  ArrowUpRight,
  ChartColumn,
  Coins,
  Globe,
  IdCard,
  Images,
  Landmark,
  type LucideIcon,
  MessagesSquare,
  Percent,
  RadioTower,
  ScrollText,
  ShieldCheck,
  UserCog,
  Users,
} from 'lucide-react';
import type { ComponentType } from 'react';
import { AssetsPage } from '../pages/Assets/AssetsPage';
import { AuditLogPage } from '../pages/AuditLog/AuditLogPage';
import { ChatsPage } from '../pages/Chats/ChatsPage';
import { CountriesPage } from '../pages/Countries/CountriesPage';
import { FeesPage } from '../pages/Fees/FeesPage';
import { HousePage } from '../pages/House/HousePage';
import { IdentityQueuePage } from '../pages/Identity/IdentityQueuePage';
import { IdentityReviewPage } from '../pages/Identity/IdentityReviewPage';
import { NftsPage } from '../pages/Nfts/NftsPage';
import { OverviewPage } from '../pages/Overview/OverviewPage';
import { PriceFeedPage } from '../pages/PriceFeed/PriceFeedPage';
import { ReservesPage } from '../pages/Reserves/ReservesPage';
import { StaffPage } from '../pages/Staff/StaffPage';
import { TransfersPage } from '../pages/Transfers/TransfersPage';
import { UserPage } from '../pages/Users/UserPage';
import { UsersPage } from '../pages/Users/UsersPage';

export interface ConsolePage {
  path: string;
  label: string;
  icon: LucideIcon;
  Component: ComponentType;
  /** Rendered at `<path>/:id`. */
  DetailComponent?: ComponentType;
}

const AGENT_PAGES: ConsolePage[] = [
  { path: '/chats', label: 'Chats', icon: MessagesSquare, Component: ChatsPage },
  { path: '/users', label: 'Users', icon: Users, Component: UsersPage, DetailComponent: UserPage },
];

const ADMIN_PAGES: ConsolePage[] = [
  { path: '/overview', label: 'Overview', icon: ChartColumn, Component: OverviewPage },
  ...AGENT_PAGES,
  {
    path: '/identity',
    label: 'Identity review',
    icon: IdCard,
    Component: IdentityQueuePage,
    DetailComponent: IdentityReviewPage,
  },
  { path: '/transfers', label: 'Transfers', icon: ArrowUpRight, Component: TransfersPage },
  { path: '/coins', label: 'Assets', icon: Coins, Component: AssetsPage },
  { path: '/fees', label: 'Fees and rates', icon: Percent, Component: FeesPage },
  { path: '/nfts', label: 'NFTs', icon: Images, Component: NftsPage },
  { path: '/countries', label: 'Countries', icon: Globe, Component: CountriesPage },
  { path: '/house', label: 'House accounts', icon: Landmark, Component: HousePage },
  { path: '/reserves', label: 'Reserves', icon: ShieldCheck, Component: ReservesPage },
  { path: '/price-feed', label: 'Price feed', icon: RadioTower, Component: PriceFeedPage },
  { path: '/staff', label: 'Staff', icon: UserCog, Component: StaffPage },
  { path: '/audit-log', label: 'Audit log', icon: ScrollText, Component: AuditLogPage },
];

export function listPages(isAdmin: boolean): ConsolePage[] {
  return isAdmin ? ADMIN_PAGES : AGENT_PAGES;
}
