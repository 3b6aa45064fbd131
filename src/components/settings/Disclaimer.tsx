import { Banner } from '../common/Banner';

export function Disclaimer() {
  return (
    <Banner
      tone="neutral"
      message="Paperkin is a filing tool only. It does not verify or certify documents. Always check dates and numbers on the original."
    />
  );
}
