const API_PORT = 8100;
const APP_PORT = 8181;

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_PORT,
  APP_URL: `http://127.0.0.1:${APP_PORT}`,
};
