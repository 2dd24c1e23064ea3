import { Box, CssBaseline } from '@mui/material';
import { Sidebar } from './Sidebar';

const MIN_WIDTH = 1024;

export function ConsoleLayout({ children }) {
  return (
    <Box sx={{ display: 'flex', height: '100dvh', minWidth: MIN_WIDTH }}>
      <CssBaseline enableColorScheme />
      <Sidebar />
      <Box component="main" sx={{ flex: 1, minWidth: 0 }}>
        {children}
      </Box>
    </Box>
  );
}
