module.exports = require('@shiftlark/frontend/babel.config');
