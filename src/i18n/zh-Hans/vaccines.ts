import type { Catalog } from '../catalog';

export const vaccines: Catalog['vaccines'] = {
  presets: {
    rabies: '狂犬疫苗',
    canine_core: '犬联苗',
    leptospirosis: '钩端螺旋体疫苗',
    kennel_cough: '犬窝咳疫苗',
    canine_influenza: '犬流感疫苗',
    feline_core: '猫三联',
    feline_leukemia: '猫白血病疫苗',
    internal_deworming: '体内驱虫',
    external_parasite: '体外驱虫',
  },
};
