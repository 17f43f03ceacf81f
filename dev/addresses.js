// CommonJS, so that Node's scripts and the transpiled tests can both load it.
const API_PORT = process.env.API_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';

const API_URL = `http://127.0.0.1:${API_PORT}`;
const APP_URL = `http://localhost:${APP_PORT}`;

module.exports = { API_PORT, APP_PORT, API_URL, APP_URL };
