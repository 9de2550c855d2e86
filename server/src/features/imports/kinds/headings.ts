/** The headings that HR's sheets use for each field. */

const IDENTITY_HEADINGS = {
  code: `emp code, employee code, staff code, emp id, employee id, staff id,
    emp no, employee no, staff no, emp number, employee number, staff number,
    personnel number, e code, código`,
  email: `email id, email address, mail, mail id, work email, official email,
    official email id, company email, employee email, correo, correo electrónico`,
};

const REFERENCE_HEADINGS = {
  employee: 'emp, code or email, employee code or email, empleado',
  ...IDENTITY_HEADINGS,
};

const SITE_HEADINGS =
  'site name, work site, location, work location, branch, office, centro';

const EMPLOYEE_HEADINGS = {
  ...IDENTITY_HEADINGS,
  full_name: `name, employee name, employee full name, emp name, staff name,
    name of employee, name of the employee, nombre completo`,
  first_name: 'given name, forename, nombre',
  middle_name: 'middle names',
  last_name:
    'surname, family name, apellido, apellidos, primer apellido, apellido 1, apellido paterno',
  second_last_name: 'segundo apellido, apellido 2, apellido materno',
  phone: `phone no, phone number, mobile, mobile no, mobile number, mobile phone,
    contact no, contact number, telephone, cell phone, teléfono, móvil`,
  site: SITE_HEADINGS,
  other_sites: 'additional sites, other locations',
  rostered_only: 'roster only',
  is_field: 'field, field staff, field employee, field worker, is field staff',
  joined_on: `date of joining, joining date, join date, date joined, joined, doj,
    hire date, date of hire, start date, fecha de alta, fecha de ingreso`,
  left_on: `date of leaving, leaving date, dol, exit date, date of exit,
    last working day, lwd, termination date, fecha de baja`,
  date_of_birth: 'dob, birth date, fecha de nacimiento',
  address: 'home address, residential address, current address, dirección',
  bank_account: `bank account no, bank account number, account no, account number,
    a/c no, a/c number, bank a/c, bank a/c no, acc no, iban, cuenta bancaria`,
  bank_code:
    'ifsc, ifsc code, swift, swift code, bic, sort code, routing number',
  onboarding: 'onboarding status',
  active: 'is active, status, employee status, activo',
};

export type EmployeeField = keyof typeof EMPLOYEE_HEADINGS;

const ROSTER_HEADINGS = {
  ...REFERENCE_HEADINGS,
  date: 'shift date, roster date, duty date, work date, fecha',
  start: 'start time, shift start, from, in, in time, time in, inicio, entrada',
  end: 'end time, shift end, to, out, out time, time out, finish, fin, salida',
  kind: 'type, day type, tipo',
  shift: 'shift time, shift timing, shift timings, timing, timings, turno',
  site: `${SITE_HEADINGS}, client site, duty site, duty location`,
};

export type RosterField = keyof typeof ROSTER_HEADINGS;

const HOLIDAY_HEADINGS = {
  date: 'holiday date, date of holiday, date & day, day & date, from, from date, start, start date, fecha, दिनांक, तारीख, তারিখ',
  name: `holiday, holidays, holiday name, name of holiday, name of the holiday,
    occasion, festival, occasion/festival, description, holiday description,
    nombre, festivo, festividad, अवकाश, ছুটির দিন`,
  site: `${SITE_HEADINGS}, sites, locations, branches, offices, centros,
    applicable to, applies to`,
  end_date: 'end, to, to date, until, till, last day',
  day_count: 'no of days, number of days',
  observed_date: 'observed on, date observed',
};

export type HolidayField = keyof typeof HOLIDAY_HEADINGS;

export const LEAVE_QUANTITY_HEADINGS = {
  entitled: 'entitlement, allotted, allocated, quota, credited',
  carried: `carried forward, carry forward, carried over, carry over, c/f,
    brought forward, b/f, opening, opening balance`,
  used: 'taken, availed, prior used',
  remaining: 'balance, closing, closing balance, available, unused',
};

const LEAVE_BALANCE_HEADINGS = {
  ...REFERENCE_HEADINGS,
  year: 'leave year, calendar year, año',
  type: 'leave type, leave, leave name, type of leave, tipo',
  unit: 'units, unidad',
};

export type LeaveBalanceField = keyof typeof LEAVE_BALANCE_HEADINGS;

export const PAY_TOTAL_HEADINGS = {
  gross: `gross pay, gross salary, gross earnings, gross wages, gross amount,
    gross total, total gross, total earnings, total earning, bruto,
    total devengado`,
  total_deductions:
    'total deduction, deductions total, gross deductions, total ded, total deducciones',
  net: `net pay, net salary, net wages, net amount, net payable, net paid,
    net salary payable, net amount payable, take home, take home pay, in hand, neto,
    líquido a percibir`,
};

const PAYSLIP_HEADINGS = {
  ...REFERENCE_HEADINGS,
  ...PAY_TOTAL_HEADINGS,
  month: 'pay month, salary month, payroll month, period, pay period, mes',
  year: 'pay year, año',
  currency: 'currency code, moneda',
  kind: 'type, line type, component type, earning/deduction, tipo',
  label:
    'component, pay component, salary component, pay head, head, description, concepto',
  amount: 'amt, value, importe',
  paid_days: `days paid, pay days, payable days, days payable, salary days,
    total paid days, net paid days, no of paid days, no of days paid, días pagados`,
  overtime_hours: `overtime hrs, ot hours, ot hrs, total ot hours, total ot hrs,
    total overtime hours`,
};

export type PayslipField = keyof typeof PAYSLIP_HEADINGS;

export const HEADINGS = {
  employees: EMPLOYEE_HEADINGS,
  roster: ROSTER_HEADINGS,
  holidays: HOLIDAY_HEADINGS,
  'leave-balances': LEAVE_BALANCE_HEADINGS,
  payslips: PAYSLIP_HEADINGS,
};

/** Columns that a payslip shows under their own headings. */
export const PAYSLIP_DETAIL_HEADINGS = {
  designation: 'desig, job title, position, puesto, categoría',
  department: 'dept, departamento',
  grade: 'pay grade, band',
  cost_centre: 'cost center',
  uan: 'uan no, uan number, pf uan, universal account number',
  pf_number: `pf no, pf a/c no, pf account no, pf account number, epf no,
    epf number, provident fund no, provident fund number`,
  esi_number: 'esi no, esic no, esic number, esi ip no',
  pan: 'pan no, pan number, tax id',
};

/** Headings of numbers that measure nothing, such as serial and account numbers. */
export const IDENTIFIER_HEADING =
  /(\b|_)(no|number|id|code|date|year|name)\W*$|^(#|s\W*[lr]?\W*(no?)?\W*|date of .*|month|grade|doj|dob|iban|bank( account| a\/c)?)$/i;

/** Headings of a register's numbers that are not paid to the employee. */
export const NON_PAY_HEADING =
  /(\b|_)(days?|hours|hrs|rate)\W*$|^((no\.? of |total )?(days|hours)[ _].*|present|absent|ctc|total)$|employer/i;
