import sharp from 'sharp';

// No upload is read twice, and each further thread of libvips holds its own scanline buffers.
// These settings are process-wide, and loading sharp in a worker thread resets them.
sharp.cache(false);
sharp.concurrency(1);

export { sharp };
