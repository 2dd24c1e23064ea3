import { isDeepStrictEqual } from 'node:util';
import englishData from '@tesseract.js-data/eng';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { extractLine } from './extract-line.js';
import { findGlyphs } from './find-glyphs.js';
import { locateMrz } from './locate-mrz.js';
import { parseDataLine, parseNameLine } from './parse-mrz.js';

const IMAGE_SIDE = 2000;
const BACKGROUND_BLUR_SIGMA = 20;
const DARKNESS_THRESHOLDS = [0.8, 0.7, 0.9];
const CHARACTER_PITCHES = [28, 36, 22, 44];

/** Returns the fields in the machine-readable zone on a photo of a passport, or null. */
export async function readPassport(imageBytes, today) {
  const [image, ocrWorker] = await Promise.all([loadImage(imageBytes), startOcrWorker()]);
  try {
    return await readMrz(image, ocrWorker, today);
  } finally {
    await ocrWorker.terminate();
  }
}

async function readMrz(image, ocrWorker, today) {
  async function recognizeLine(line, pitch) {
    const { data } = await ocrWorker.recognize(await extractLine(image, line, pitch));
    return data.text.replace(/\s/g, '');
  }

  const readings = [];
  for (const { nameLine, dataLine, pitch } of generateAttempts(image)) {
    const fields = parseDataLine(await recognizeLine(dataLine, pitch), today);
    if (!fields) continue;
    // Two misread digits can cancel out in a check digit, so two attempts must also agree.
    if (readings.some((reading) => isDeepStrictEqual(reading, fields))) {
      return { ...fields, ...parseNameLine(await recognizeLine(nameLine, pitch)) };
    }
    readings.push(fields);
  }
  return null;
}

function* generateAttempts(image) {
  for (const threshold of DARKNESS_THRESHOLDS) {
    const candidates = locateMrz(findGlyphs(image, threshold));
    for (const pitch of CHARACTER_PITCHES) {
      yield* candidates.map((candidate) => ({ ...candidate, pitch }));
    }
  }
}

async function loadImage(imageBytes) {
  const image = sharp(imageBytes)
    .resize(IMAGE_SIDE, IMAGE_SIDE, { fit: 'inside' })
    .grayscale()
    .raw();
  const { data, info } = await image.clone().toBuffer({ resolveWithObject: true });
  const background = await image.clone().blur(BACKGROUND_BLUR_SIGMA).toBuffer();
  return { pixels: data, background, width: info.width, height: info.height };
}

async function startOcrWorker() {
  // The default LSTM engine expects words and misreads an MRZ. Without `langPath` the library
  // downloads its language data from a CDN.
  const ocrWorker = await createWorker(
    englishData.code,
    OEM.TESSERACT_ONLY,
    { langPath: englishData.langPath, cacheMethod: 'none' },
    { load_system_dawg: '0', load_freq_dawg: '0', load_number_dawg: '0', load_punc_dawg: '0' },
  );
  await ocrWorker.setParameters({
    tessedit_char_whitelist: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789<',
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    user_defined_dpi: '300',
    // Otherwise one attempt's mistakes would train the classifier for the next.
    classify_enable_learning: '0',
  });
  return ocrWorker;
}
