import { Navigate, Route, Routes } from 'react-router';
import { WarningCallout } from '../components';
import { useIsAdmin } from '../session/session';
import { listPages } from './pages';
import { Sidebar } from './Sidebar';
import styles from './shell.module.css';
import { useLiveUpdates } from './useLiveUpdates';

export function Shell() {
  const isAdmin = useIsAdmin();
  const isDisconnected = useLiveUpdates();
  const pages = listPages(isAdmin);
  return (
    <div className={styles.shell}>
      <Sidebar pages={pages} />
      <main className={styles.main}>
        <Routes>
          {pages.map(({ path, Component, DetailComponent }) => (
            <Route key={path} path={path}>
              <Route index Component={Component} />
              {DetailComponent && <Route path=":id" Component={DetailComponent} />}
            </Route>
          ))}
          <Route path="*" element={<Navigate to={isAdmin ? '/overview' : '/chats'} replace />} />
        </Routes>
      </main>
      {isDisconnected && (
        <div className={styles.connectionNotice}>
          <WarningCallout>Reconnecting. What you see may be out of date.</WarningCallout>
        </div>
      )}
    </div>
  );
}
