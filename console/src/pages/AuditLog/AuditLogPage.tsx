import { Page } from '../../components';
import { AuditTable } from './AuditTable';

export function AuditLogPage() {
  return (
    <Page
      title="Audit log"
      description="Every staff action and every view of an identity photo. Entries can’t be changed or removed."
    >
      <AuditTable />
    </Page>
  );
}
