export const SERVER_PORT = 8000;
