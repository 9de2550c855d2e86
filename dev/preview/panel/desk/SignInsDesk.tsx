import { sessionAdminEndpoints } from '@muster/domain/sessions/admin-endpoints';
import type { Session } from '@muster/domain/sessions/schemas';
import { useState } from 'react';
import { formatInstant } from '../format';
import { Card } from '../parts/Card';
import { CopyButton } from '../parts/CopyButton';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';

function describeSession({
  id,
  device_name,
  last_used_at,
}: Session): RecordRowProps {
  return {
    title: device_name ?? 'Unnamed phone',
    details: `Last used ${formatInstant(last_used_at)}`,
    actions: [
      {
        label: 'Sign out',
        tone: 'danger',
        runAction: () =>
          callAdmin(sessionAdminEndpoints.deleteEmployeeSession, {
            params: { id },
          }),
      },
    ],
  };
}

function EmployeePhones({ id, name }: { id: string; name: string }) {
  const query = useAdminQuery(sessionAdminEndpoints.listEmployeeSessions, {
    params: { id },
    query: {},
  });
  return (
    <RecordList
      title={`Phones of ${name}`}
      query={query}
      emptyText="None is signed in."
      describeRecord={describeSession}
    />
  );
}

export function SignInsDesk() {
  const employeeNames = useEmployeeNames();
  const [code, setCode] = useState<string>();

  async function issueCode(params: { id: string }) {
    const issued = await callAdmin(sessionAdminEndpoints.issueActivationCode, {
      params,
      body: {},
    });
    setCode(issued.code);
  }

  return (
    <>
      <DeskForm
        title="Activation code"
        submitLabel="Issue code"
        fields={{ id: { label: 'Employee', options: employeeNames } }}
        onSubmit={issueCode}
      />
      {code && (
        <Card title="Shown once">
          <div className="row">
            <strong>{code}</strong>
            <CopyButton text={code} />
          </div>
        </Card>
      )}
      {Object.entries(employeeNames).map(([id, name]) => (
        <EmployeePhones key={id} id={id} name={name} />
      ))}
    </>
  );
}
