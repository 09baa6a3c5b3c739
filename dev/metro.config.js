module.exports = require('@tafaddal/app/create-metro-config')(__dirname);
