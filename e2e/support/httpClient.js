import axios from 'axios';

// The native Jest presets replace the global fetch with a mock, so the support code uses axios.
export const httpClient = axios.create({ proxy: false, timeout: 60_000 });
