import { useState } from 'react';
import { ScreenFrame } from '../../components';
import DisclaimerStep from './DisclaimerStep';
import VenueRulesStep from './VenueRulesStep';

export default function FirstLaunchScreen() {
  const [isDisclaimerAccepted, setIsDisclaimerAccepted] = useState(false);
  return (
    <ScreenFrame>
      {isDisclaimerAccepted ? (
        <VenueRulesStep />
      ) : (
        <DisclaimerStep onAccept={() => setIsDisclaimerAccepted(true)} />
      )}
    </ScreenFrame>
  );
}
