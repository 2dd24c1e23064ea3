import { Box } from '@mui/material';
import { useHotkeys } from 'react-hotkeys-hook';

/** Binds a single key, except while typing or inside a dialog. */
export function useShortcut(shortcut, onPress) {
  useHotkeys(shortcut ?? [], onPress, {
    enabled: Boolean(shortcut),
    preventDefault: true,
    ignoreEventWhen: (event) => Boolean(event.target.closest('.MuiModal-root')),
  });
}

export function ShortcutKey({ shortcut }) {
  return (
    <Box
      component="kbd"
      aria-hidden
      sx={{
        ml: 1,
        width: 18,
        borderRadius: '5px',
        border: 1,
        font: 'inherit',
        fontSize: 11,
        lineHeight: '16px',
        textAlign: 'center',
        borderColor: 'color-mix(in srgb, currentColor 35%, transparent)',
      }}
    >
      {shortcut.toUpperCase()}
    </Box>
  );
}
