import { Fragment } from 'react';
import { colors } from '../../theme';
import { AppText } from '../common';

/**
 * Large numbers with small units, from a `text` such as "72 bpm" or "7 h 02 min". Without `text`
 * it shows a dash. `isMuted` marks a value that is not today's.
 */
const MetricValue = ({ text, isMuted = !text, variant = 'metric' }) => (
  <AppText variant={variant} color={isMuted ? colors.textSecondary : undefined}>
    {(text ?? '–').split(' ').map((word, index) => (
      <Fragment key={index}>
        {index % 2 === 0 ? (
          word
        ) : (
          <AppText weight="medium" color={colors.textSecondary}>
            {`\u00a0${word} `}
          </AppText>
        )}
      </Fragment>
    ))}
  </AppText>
);

export default MetricValue;
