import ChevronLeft from '@mui/icons-material/ChevronLeft';
import ChevronRight from '@mui/icons-material/ChevronRight';
import { Box, Button, ButtonBase, Dialog, IconButton, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';

const OFFSET_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

/** Thumbnails that open in a viewer with zoom. */
export function PhotoGallery({ photos, label }) {
  const [openIndex, setOpenIndex] = useState(null);
  if (photos.length === 0) return null;
  const moveBy = (offset = 0) => setOpenIndex((openIndex + offset + photos.length) % photos.length);

  return (
    <Box
      sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(128px, 1fr))', gap: 1 }}
    >
      {photos.map(({ id, thumbnailUrl }, index) => (
        <ButtonBase
          key={id}
          onClick={() => setOpenIndex(index)}
          sx={{ borderRadius: '12px', overflow: 'hidden', cursor: 'zoom-in' }}
        >
          <Box
            component="img"
            src={thumbnailUrl}
            alt={`${label} ${index + 1}`}
            sx={{ width: '100%', aspectRatio: '4 / 3', objectFit: 'cover' }}
          />
        </ButtonBase>
      ))}
      {openIndex !== null && (
        <Dialog
          open
          maxWidth={false}
          onClose={() => setOpenIndex(null)}
          onKeyDown={({ key }) => moveBy(OFFSET_BY_KEY[key])}
          slotProps={{ paper: { 'aria-label': label } }}
        >
          <TransformWrapper key={openIndex}>
            <TransformComponent>
              <Box
                component="img"
                src={photos[openIndex].url}
                alt={`${label} ${openIndex + 1}`}
                sx={{
                  width: '72vw',
                  height: '76vh',
                  objectFit: 'contain',
                  bgcolor: 'tokens.backdrop',
                }}
              />
            </TransformComponent>
          </TransformWrapper>
          <Stack direction="row" alignItems="center" gap={1} sx={{ p: 1.5 }}>
            <IconButton aria-label="Previous photo" onClick={() => moveBy(-1)}>
              <ChevronLeft />
            </IconButton>
            <Typography>
              {openIndex + 1} of {photos.length}
            </Typography>
            <IconButton aria-label="Next photo" onClick={() => moveBy(1)}>
              <ChevronRight />
            </IconButton>
            <Typography color="textSecondary" flex={1}>
              Scroll to zoom, drag to move
            </Typography>
            <Button variant="outlined" onClick={() => setOpenIndex(null)}>
              Close
            </Button>
          </Stack>
        </Dialog>
      )}
    </Box>
  );
}
