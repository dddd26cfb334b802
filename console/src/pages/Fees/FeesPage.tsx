import { Page } from '../../components';
import { EarnProducts } from './EarnProducts';
import { FeeTiers } from './FeeTiers';

export function FeesPage() {
  return (
    <Page title="Fees and rates">
      <FeeTiers />
      <EarnProducts />
    </Page>
  );
}
