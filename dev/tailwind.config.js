module.exports = { ...require('../app/tailwind.config'), content: ['../app/src/**/*.tsx'] };
