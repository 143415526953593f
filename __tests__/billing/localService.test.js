import { aDevice } from '../support/device';
import { honoursServiceContract } from './serviceContract';

function install() {
  const device = aDevice();
  return () => device.load()('billing/localService').localService;
}

honoursServiceContract(install);

test('restoring activates it with no earlier purchase, as the local version takes no money', async () => {
  expect(await install()().restore()).toMatchObject({ active: true, source: 'STORE' });
});
