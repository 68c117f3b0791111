export default { API_URL: 'https://api.example.com' };
