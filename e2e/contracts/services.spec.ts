import { describeAssetContract } from '../../test/contracts/assets';
import { describeDatabaseContract } from '../../test/contracts/database';
import { describeImageResizerContract, describeViewCaptureContract } from '../../test/contracts/images';
import { describeMapTileCacheContract } from '../../test/contracts/map';
import { createRemoteObject, getRemoteService, setUpHarness } from './harness';

const getPage = setUpHarness();
const getService = (name) => getRemoteService(getPage(), name);

describeAssetContract(() => getService('assets'));

describeMapTileCacheContract(() => getService('mapTileCache'));

describeDatabaseContract(async () => ({
  ...(await getService('databaseDriver')),
  open: async (databaseName) =>
    createRemoteObject(
      await getPage().evaluateHandle(
        (name) => window.serviceHarness.services.databaseDriver.open(name),
        databaseName,
      ),
    ),
}));

describeImageResizerContract(async () => ({
  service: await getService('imageResizer'),
  files: await getService('fileSystem'),
}));

describeViewCaptureContract(async () => ({
  files: await getService('fileSystem'),
  getPixelRatio: (await getService('viewCapture')).getPixelRatio,
  captureView: (viewStyle) =>
    getPage().evaluate((style) => {
      const { services, mountView } = window.serviceHarness;
      return services.viewCapture.captureView(style ? mountView(style) : { current: null });
    }, viewStyle),
}));
