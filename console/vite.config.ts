import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/ops/',
  plugins: [react()],
  build: { rolldownOptions: { input: ['index.html', 'buyer.html'] } },
  server: { proxy: { '/api': { target: 'http://127.0.0.1:3000', ws: true } } },
});
