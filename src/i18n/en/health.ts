export const health = {
  tabs: { vaccines: 'Vaccines', medications: 'Meds', illness: 'Illness', weight: 'Weight' },
  add: { vaccines: 'Add dose', medications: 'Add medication', illness: 'Add case', weight: 'Add weight' },
};
