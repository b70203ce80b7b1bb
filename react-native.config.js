const path = require('path');

module.exports = {
  dependencies: {
    'limb-scanner': {root: path.join(__dirname, 'modules/limb-scanner')},
  },
};
