require('tsx/cjs');

module.exports = require('@tafaddal/app/app.config.ts').default;
