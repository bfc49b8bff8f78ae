import type { Catalog } from '../catalog';

export const pets: Catalog['pets'] = {
  firstRun: {
    title: '一本册子，记下相伴的一生',
    message: '疫苗、就诊、旅行和每一个第一次，都只保存在这部手机上。',
    addFirstPet: '添加第一只宠物',
  },
  switcher: { title: '我的宠物', addPet: '再添加一只' },
  form: {
    addTitle: '添加宠物',
    editTitle: '编辑资料',
    name: '名字',
    namePlaceholder: '你怎么称呼它？',
    breed: '品种',
    breedPlaceholder: '选填',
    species: '种类',
    sex: '性别',
    dates: '日期',
    birthDate: '出生日期',
    arrivalDate: '到家日期',
    arrivalHint: '陪伴天数从到家那天算起，多年以前的日期也可以补填。',
    removePhoto: '移除照片',
  },
  deletion: {
    title: '删除{{name}}？',
    message_zero: '{{name}}还没有任何记录。删除后无法恢复。',
    message_other: '{{name}}的 {{count, number}} 条记录和照片会一起删除，且无法恢复。',
    confirm: '永久删除',
  },
};
