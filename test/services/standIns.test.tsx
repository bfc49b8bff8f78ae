import { fireEvent, screen } from '@testing-library/react-native';

import { describeBackButtonContract, describeForegroundContract } from '../contracts/device';
import { describeMapMarkerContract } from '../contracts/map';
import { describeNotificationContract } from '../contracts/notifications';
import { describePickerContracts, PICKER_PROPS } from '../contracts/pickers';
import { markerControls, mountProbe } from '../contracts/reactNativeSubjects';
import { createTestServices } from '../testServices';

function createDeviceSubject() {
  const { device } = createTestServices();
  return { device, leaveAndReturn: device.emitForeground, pressBackButton: device.pressBackButton };
}

describeForegroundContract(createDeviceSubject);
describeBackButtonContract(createDeviceSubject);

describeNotificationContract(({ isRefused, launchResponse }) => {
  const service = createTestServices().notifications;
  if (isRefused) service.promptAnswer = 'denied';
  if (launchResponse) service.emitResponse(launchResponse);
  return { service, emitResponse: (response) => service.emitResponse(response) };
});

describeMapMarkerContract(async () => ({
  ...(await mountProbe(createTestServices().MapView)),
  ...markerControls,
}));

describePickerContracts(async (name) => {
  const getInput = () => screen.getByLabelText(`${PICKER_PROPS.label} picker`);
  return {
    ...(await mountProbe(createTestServices()[name])),
    async getSelection() {
      const { value, minimumDate, maximumDate } = getInput().props;
      return { value, minimumDate, maximumDate };
    },
    chooseValue: (value) => fireEvent.changeText(getInput(), value),
  };
});
