import { employeeAdminEndpoints } from '@muster/domain/employees/admin-endpoints';
import { getDisplayName } from '@muster/domain/employees/display-name';
import type { Employee, EmployeePatch } from '@muster/domain/employees/schemas';
import { exportAdminEndpoints } from '@muster/domain/exports/admin-endpoints';
import { siteAdminEndpoints } from '@muster/domain/sites/admin-endpoints';
import { listAssignedSiteIds } from '@muster/domain/sites/assignments';
import { useState } from 'react';
import { Card } from '../parts/Card';
import { callAdmin } from './admin-client';
import { DeskForm, splitChoices } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';
import { formatSiteNames, useSiteNames } from './useSiteNames';

function updateEmployee(id: string, body: EmployeePatch) {
  return callAdmin(employeeAdminEndpoints.updateEmployee, {
    params: { id },
    body,
  });
}

function Assignments() {
  const siteNames = useSiteNames();
  const employeeNames = useEmployeeNames();
  const employees = useAdminQuery(employeeAdminEndpoints.listEmployees, {
    query: {},
  });

  function describeEmployee(employee: Employee): RecordRowProps {
    const { id, rostered_only } = employee;
    return {
      title: getDisplayName(employee),
      status: rostered_only ? 'rostered_only' : undefined,
      details:
        formatSiteNames(siteNames, listAssignedSiteIds(employee)) || 'No site',
      actions: [
        {
          label: rostered_only ? 'Follow the usual week' : 'Make rostered only',
          runAction: () =>
            updateEmployee(id, { rostered_only: !rostered_only }),
        },
      ],
    };
  }

  return (
    <>
      <DeskForm
        title="Assign sites"
        submitLabel="Save sites"
        fields={{
          id: { label: 'Employee', options: employeeNames },
          site_id: { label: 'Home site', options: siteNames },
          others: {
            label: 'Other sites',
            options: siteNames,
            isMultiple: true,
          },
        }}
        onSubmit={({ id, site_id, others }) =>
          updateEmployee(id, { site_id, other_site_ids: splitChoices(others) })
        }
      />
      <RecordList
        title="Who works where"
        query={employees}
        emptyText="No employees."
        describeRecord={describeEmployee}
      />
    </>
  );
}

function DutyExport() {
  const [csv, setCsv] = useState('');

  async function loadExport({ month }: { month: string }) {
    const file = await callAdmin(exportAdminEndpoints.downloadExport, {
      params: { kind: 'site-duties' },
      query: { month },
    });
    setCsv(await file.text());
  }

  return (
    <>
      <DeskForm
        title="Duties by site"
        submitLabel="Show export"
        fields={{ month: { label: 'Month', type: 'month' } }}
        onSubmit={loadExport}
      />
      {csv && (
        <Card title="site-duties.csv">
          <div className="multiline">{csv}</div>
        </Card>
      )}
    </>
  );
}

export function SitesDesk() {
  return (
    <>
      <Assignments />
      <DeskForm
        title="Add a site"
        submitLabel="Add site"
        fields={{
          name: { label: 'Name' },
          lat: { label: 'Latitude', type: 'number' },
          lng: { label: 'Longitude', type: 'number' },
          radius: { label: 'Radius (m)', type: 'number', defaultValue: 200 },
        }}
        onSubmit={({ name, lat, lng, radius }) =>
          callAdmin(siteAdminEndpoints.createSite, {
            body: {
              name,
              lat: Number(lat),
              lng: Number(lng),
              radius_m: Number(radius),
            },
          })
        }
      />
      <DutyExport />
    </>
  );
}
