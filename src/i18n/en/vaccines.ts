export const vaccines = {
  presets: {
    rabies: 'Rabies',
    canine_core: 'Canine core combo',
    leptospirosis: 'Leptospirosis',
    kennel_cough: 'Kennel cough',
    canine_influenza: 'Canine influenza',
    feline_core: 'Feline core combo',
    feline_leukemia: 'Feline leukemia',
    internal_deworming: 'Internal deworming',
    external_parasite: 'External parasite',
  },
};
