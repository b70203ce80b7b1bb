const DEMO_PASSWORD = 'plaster-caliper-42';

const DEMO_LOGINS = {
  practiceAdmin: {email: 'alex@northgate.example', displayName: 'Alex Romero', description: 'admin, Northgate O&P'},
  clinician: {email: 'dana@northgate.example', displayName: 'Dana Whitfield', description: 'clinician, Northgate O&P'},
  labAdmin: {email: 'morgan@harbor.example', displayName: 'Morgan Ellis', description: 'admin, Harbor Fabrication'},
  technician: {
    email: 'theo@harbor.example',
    displayName: 'Theo Nakamura',
    description: 'technician, Harbor Fabrication',
  },
};

module.exports = {DEMO_LOGINS, DEMO_PASSWORD};
