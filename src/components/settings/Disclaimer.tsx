import { DISCLAIMER } from '../../constants/privacy';
import { Banner } from '../common/Banner';

export function Disclaimer() {
  const { caption, ...banner } = DISCLAIMER;
  return <Banner {...banner} message={caption} />;
}
