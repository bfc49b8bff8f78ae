import type { Catalog } from '../catalog';

export const photoViewer: Catalog['photoViewer'] = {
  previous: '上一张',
  next: '下一张',
  photo: '第 {{number}} 张照片，共 {{total}} 张',
  zoomIn: '放大',
  zoomOut: '缩小',
};
