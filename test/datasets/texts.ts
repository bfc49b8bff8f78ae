import type { ExpenseCategory } from '../../src/domain/schemas';

export const PET_NAMES = [
  'Mochi',
  '汤圆',
  'Biscuit',
  'Luna',
  'Pepper',
  '豆豆',
  'Olive',
  'Ziggy',
  'Nori',
  'Maple',
];
export const CLINICS = ['West Lake Vets', 'Riverside Animal Hospital', '安心宠物医院'];
export const ILLNESS_TITLES = ['Ear infection', 'Upset stomach', 'Sore paw', 'Itchy skin', 'Cough', '结膜炎'];
export const MEDICATION_NAMES = ['Ear drops', 'Amoxicillin', 'Probiotic paste', 'Meloxicam', '眼药水'];
export const PLACE_NAMES = [
  'Riverside walk',
  'Old town square',
  'Pine ridge',
  'Corner café',
  'Harbour steps',
  'Botanical garden',
  '湖滨公园',
  '竹林小径',
];
export const DIARY_TITLES = [
  'A very good stick',
  'Rain again',
  'The sofa is mine',
  'A long walk',
  'Visitors',
  'I found a sock',
  '晒太阳',
  '新玩具',
];

export const EXPENSE_NOTES: Record<ExpenseCategory, string[]> = {
  food: ['Salmon kibble, 6 kg', 'Chicken treats', 'Wet food, 12 tins', '冻干零食'],
  medical: ['Check-up', 'Flea and tick tablets', 'Blood test', '驱虫药'],
  grooming: ['Bath and brush', 'Nail trim', '洗澡美容'],
  supplies: ['New lead', 'Squeaky toy', 'Waste bags', 'Winter blanket'],
  services: ['Day care', 'Training class', 'Weekend sitter'],
  other: ['Licence renewal', 'Photo prints', 'Shelter donation'],
};

export const MEDICAL_SENTENCES = [
  'Temperature 38.6 °C, heart and lungs sound normal.',
  'Ate half of breakfast and all of dinner.',
  'Swab taken; results are expected on Thursday.',
  'Less scratching than yesterday, and slept through the night.',
  'Keep to the bland diet for three more days.',
  'Tablet taken with food, no vomiting afterwards.',
  '精神和食欲都有好转，一周后复查。',
];

export const DIARY_SENTENCES = [
  'We left early, while the grass was still wet.',
  'I smelled every tree twice, in case I had missed something.',
  'A pigeon looked at me and I have not forgotten it.',
  'There was cheese, and some of it fell on the floor.',
  'I slept in the sun until the sun moved, and then I moved too.',
  'Everyone said that I was very good, which I knew.',
  'The vacuum cleaner came out again. I supervised from under the table.',
  'On the way home I was carried, purely as a favour to them.',
  '今天阳光很好，我在窗台上睡了一下午。',
  '我把小球藏到沙发下面了，谁也找不到。',
];
