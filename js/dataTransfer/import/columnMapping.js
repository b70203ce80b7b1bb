import {normalizeSearchText} from '../../utilities/text';

/** The headers that other systems give each field, without separators, from the most to the least specific. */
const HEADERS_BY_FIELD = {
  firstName: 'firstname givenname forename first fname namefirst givennames firstnames',
  lastName: 'lastname surname familyname last lname namelast',
  fullName: 'fullname name patient client',
  dob: 'dateofbirth dob birthdate birthday born',
  sex: 'sex sexatbirth birthsex legalsex gender',
  mrn: 'mrn medicalrecordnumber medicalrecordno medicalrecord recordnumber recordno chartnumber chartno chart patientid patientnumber patientno accountnumber accountno id',
  phone: 'phone phonenumber primaryphone mobilephone mobile cellphone cell telephone homephone tel',
  email: 'email emailaddress',
  address: 'address streetaddress homeaddress address1 addressline1 street',
  addressLine2: 'address2 addressline2 apt unit',
  city: 'city town',
  state: 'state province',
  postalCode: 'zip zipcode postalcode postcode',
  payer: 'payer payor primarypayer primaryinsurance insurance insurer insurancecompany insuranceprovider',
  materialAllergies: 'materialallergies allergies allergy',
  notes: 'notes note comments comment remarks',
};

export const IMPORT_FIELDS = Object.keys(HEADERS_BY_FIELD);

/** Returns the spellings under which a header can match: "Patient DOB (mm/dd/yyyy)" gives patientdob and dob. */
function listHeaderKeys(header) {
  const key = normalizeSearchText(header.replace(/\(.*\)/, '')).replace(/[^a-z0-9]/g, '');
  return [key, key.replace(/^(patients?|pt|client)/, '')];
}

/** Returns {field: columnIndex} for each field that one of the headers names. */
export function matchColumns(headers) {
  const keysByColumn = headers.map(listHeaderKeys);
  const mapping = {};
  for (const [field, knownHeaders] of Object.entries(HEADERS_BY_FIELD)) {
    const columnIndex = knownHeaders
      .split(' ')
      .map((knownHeader) => keysByColumn.findIndex((keys) => keys.includes(knownHeader)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
    }
  }
  if ('firstName' in mapping && 'lastName' in mapping) {
    delete mapping.fullName;
  }
  return mapping;
}

export function getColumnField(mapping, columnIndex) {
  return IMPORT_FIELDS.find((field) => mapping[field] === columnIndex) ?? null;
}

/** Returns mapping with columnIndex assigned to field, or to no field when field is null. */
export function assignColumn(mapping, columnIndex, field) {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(field ? [...otherEntries, [field, columnIndex]] : otherEntries);
}

export function listMissingFields(mapping) {
  const requiredFields = 'fullName' in mapping ? ['dob'] : ['firstName', 'lastName', 'dob'];
  return requiredFields.filter((field) => !(field in mapping));
}
