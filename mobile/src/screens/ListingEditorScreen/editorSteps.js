export const REVIEW_STEP = 'Review';

/** The editor's steps in order, each with the fields that can have a problem. */
const FIELDS_BY_STEP = {
  Type: ['spaceType'],
  Size: ['widthFt', 'lengthFt', 'heightFt', 'entranceWidthFt', 'entranceHeightFt', 'spotCount'],
  Location: ['address', 'lat'],
  Photos: ['photoIds', 'photoItems', 'title', 'description'],
  'Access & rules': [
    'accessType',
    'accessHours',
    'accessNotes',
    'accessInstructions',
    'allowedItems',
    'houseRules',
  ],
  Price: ['monthlyPriceCents'],
  [REVIEW_STEP]: [],
};

export const STEP_NAMES = Object.keys(FIELDS_BY_STEP);

export function findStepOfField(field) {
  return STEP_NAMES.find((stepName) => FIELDS_BY_STEP[stepName].includes(field));
}

export function listStepProblems(stepName, problems) {
  return problems.filter(({ field }) => findStepOfField(field) === stepName);
}

export function findFirstIncompleteStep(problems) {
  return (
    STEP_NAMES.find((stepName) => listStepProblems(stepName, problems).length > 0) ?? REVIEW_STEP
  );
}
