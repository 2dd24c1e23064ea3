import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // Staff load the one bundle once a shift, so it is not split.
  build: { chunkSizeWarningLimit: 1500, reportCompressedSize: false },
});
