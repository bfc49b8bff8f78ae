import { addDays, toLocalInstant } from '../../src/domain/dates';
import { defineSave, REFERENCE_DATE, type SaveEvent } from './history';
import type { SamplePhotos } from './photos';
import { defineDoses, defineIllnessCase, definePet, defineWeights } from './records';

const petId = 'tangyuan';
const clinic = '安心宠物医院';
const INSULIN = { name: '甘精胰岛素', dose: '2 单位' };
const INSULIN_TIMES = ['08:00', '20:00'];
const LOGGED_DAY_COUNT = 7;

/** Today's doses are left to log. */
function listInsulinLogs(): SaveEvent[] {
  return Array.from({ length: LOGGED_DAY_COUNT }, (_, index) => addDays(REFERENCE_DATE, -1 - index)).flatMap(
    (date, index) =>
      INSULIN_TIMES.map((time) =>
        defineSave(date, 'medicationLogs', {
          ...INSULIN,
          id: `log-insulin-${index}-${time.slice(0, 2)}`,
          scheduleId: 'schedule-insulin',
          date,
          time,
          status: index === 3 && time === '20:00' ? 'skipped' : 'given',
          loggedAt: toLocalInstant(date, time).toISOString(),
        }),
      ),
  );
}

/** An old diabetic cat whose owner writes in Chinese. */
export function listTangyuanHistory(photos: SamplePhotos): SaveEvent[] {
  return [
    ...definePet({
      id: petId,
      name: '汤圆',
      species: 'cat',
      breed: '英国短毛猫',
      sex: 'male',
      birthDate: '2012-09-10',
      arrivalDate: '2012-12-21',
      avatarUri: photos.catHome,
      neutered: true,
      allergies: '对阿莫西林过敏',
      vetName: clinic,
      vetPhone: '0571 5550 0188',
    }),
    ...defineDoses({ petId, presetKey: 'rabies', clinic }, 365, ['2025-10-18', '2024-10-19']),
    ...defineDoses({ petId, presetKey: 'feline_core', clinic }, 365, ['2025-10-18', '2024-10-19']),
    ...defineDoses({ petId, presetKey: 'internal_deworming' }, 90, ['2026-03-22']),
    ...defineWeights(petId, {
      '2013-09-10': 4.4,
      '2017-10-14': 5.8,
      '2021-10-16': 6.4,
      '2025-02-16': 5.1,
      '2025-10-18': 5.3,
      '2026-03-14': 5.5,
      '2026-06-06': 5.5,
    }),
    ...defineIllnessCase(
      {
        id: 'case-diabetes',
        petId,
        title: '糖尿病',
        startedOn: '2025-02-16',
        status: 'chronic',
        notes: '早晚饭后打胰岛素，只吃低碳水罐头。不吃饭时先问医生。',
        photoUris: [],
      },
      [
        { date: '2025-02-16', type: 'check', text: '喝水多、体重下降。空腹血糖 22.4 mmol/L。' },
        { date: '2025-02-18', type: 'medication', text: '开始注射甘精胰岛素，每天两次。' },
        {
          date: '2026-03-14',
          type: 'check',
          text: '果糖胺 368 µmol/L，控制良好，剂量不变。',
          photoUris: [photos.bloodPanel],
        },
        { date: '2026-06-06', type: 'recovery', text: '体重稳定，又能自己跳上窗台了。' },
      ],
    ),
    defineSave('2025-02-18', 'medicationSchedules', {
      ...INSULIN,
      id: 'schedule-insulin',
      petId,
      caseId: 'case-diabetes',
      times: INSULIN_TIMES,
      intervalDays: 1,
      startsOn: '2025-02-18',
      trackedFrom: addDays(REFERENCE_DATE, -LOGGED_DAY_COUNT),
    }),
    ...listInsulinLogs(),
    defineSave('2026-06-06', 'expenses', {
      id: 'expense-insulin',
      petId,
      date: '2026-06-06',
      category: 'medical',
      amountCents: 5800,
      note: '胰岛素和针头',
    }),
    defineSave('2026-06-11', 'expenses', {
      id: 'expense-tins',
      petId,
      date: '2026-06-11',
      category: 'food',
      amountCents: 7200,
      note: '处方罐头 24 罐',
    }),
    defineSave('2012-12-21', 'diaryEntries', {
      id: 'diary-tangyuan-home',
      petId,
      date: '2012-12-21',
      milestoneKey: 'came_home',
      title: '到家啦',
      text: '今天是冬至，所以我叫汤圆。我在沙发底下考察了一晚上，决定留下来。',
      photoUris: [],
    }),
    defineSave('2026-05-24', 'diaryEntries', {
      id: 'diary-tangyuan-sun',
      petId,
      date: '2026-05-24',
      title: '下午的太阳',
      text: '打针的时候我一动也没动，所以多得了一口罐头。那只狗又来挤我的垫子，算了，她挺暖和的。',
      photoUris: [photos.catHome, photos.bothHome],
    }),
  ];
}
