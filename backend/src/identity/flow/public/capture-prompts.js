const DOCUMENT_PROMPT = {
  facingMode: 'environment',
  previewAdvice: 'Check that it’s sharp, with all four corners showing and no glare.',
  submitLabel: 'Use this photo',
};

export const CAPTURE_PROMPTS = {
  front: {
    ...DOCUMENT_PROMPT,
    title: 'Front of your ID',
    advice: 'Lay it flat in good light and fit the side with your photo in the frame.',
  },
  back: {
    ...DOCUMENT_PROMPT,
    title: 'Back of your ID',
    advice: 'Turn it over and fit it in the frame, with the whole barcode in focus.',
  },
  photo_page: {
    ...DOCUMENT_PROMPT,
    title: 'Passport photo page',
    advice: 'Fit the whole page in the frame, with the two lines of text at the bottom.',
  },
  selfie: {
    facingMode: 'user',
    title: 'Now a selfie',
    advice: 'Center your face in the oval. Take off any hat or sunglasses.',
    previewAdvice: 'Check that your whole face is in the picture, sharp and evenly lit.',
    submitLabel: 'Send for review',
  },
};
