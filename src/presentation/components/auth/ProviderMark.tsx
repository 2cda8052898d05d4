import type { FC } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Provider } from '../../../data/api';
import { useTheme } from '../../theme';
import { providerColors } from '../../theme/providerColors';

const { google, facebook } = providerColors;

const GoogleMark: FC = () => (
  <>
    <Path
      fill={google.blue}
      d="M23.49 12.27c0-.79-.07-1.54-.19-2.27H12v4.51h6.47c-.29 1.48-1.14 2.73-2.4 3.58v3h3.86c2.26-2.09 3.56-5.17 3.56-8.82z"
    />
    <Path
      fill={google.green}
      d="M12 24c3.24 0 5.95-1.08 7.93-2.91l-3.86-3c-1.08.72-2.45 1.16-4.07 1.16-3.13 0-5.78-2.11-6.73-4.96H1.29v3.09C3.26 21.3 7.31 24 12 24z"
    />
    <Path
      fill={google.yellow}
      d="M5.27 14.29c-.25-.72-.38-1.49-.38-2.29s.14-1.57.38-2.29V6.62H1.29C.47 8.24 0 10.06 0 12s.47 3.76 1.29 5.38l3.98-3.09z"
    />
    <Path
      fill={google.red}
      d="M12 4.75c1.77 0 3.35.61 4.6 1.8l3.42-3.42C17.95 1.19 15.24 0 12 0 7.31 0 3.26 2.7 1.29 6.62l3.98 3.09C6.22 6.86 8.87 4.75 12 4.75z"
    />
  </>
);

const AppleMark: FC = () => (
  <Path
    fill={useTheme().colors.text}
    d="M12.152 6.896c-.948 0-2.415-1.078-3.96-1.04-2.04.027-3.91 1.183-4.961 3.014-2.117 3.675-.546 9.103 1.519 12.09 1.013 1.454 2.208 3.09 3.792 3.039 1.52-.065 2.09-.987 3.935-.987 1.831 0 2.35.987 3.96.948 1.637-.026 2.676-1.48 3.676-2.948 1.156-1.688 1.636-3.325 1.662-3.415-.039-.013-3.182-1.221-3.22-4.857-.026-3.04 2.48-4.494 2.597-4.559-1.429-2.09-3.623-2.324-4.39-2.376-2-.156-3.675 1.09-4.61 1.09zM15.53 3.83c.843-1.012 1.4-2.427 1.245-3.83-1.207.052-2.662.805-3.532 1.818-.78.896-1.454 2.338-1.273 3.714 1.338.104 2.715-.688 3.559-1.701z"
  />
);

const FacebookMark: FC = () => (
  <>
    <Circle cx={12} cy={12} r={12} fill={facebook.blue} />
    <Path
      fill={facebook.letter}
      d="M16.67 15.47l.53-3.47h-3.33V9.75c0-.95.47-1.88 1.96-1.88h1.51V4.92s-1.37-.23-2.68-.23c-2.74 0-4.53 1.66-4.53 4.67V12H7.08v3.47h3.05v8.38c1.24.2 2.5.2 3.74 0v-8.38h2.8z"
    />
  </>
);

const MARKS: Record<Provider, FC> = {
  google: GoogleMark,
  apple: AppleMark,
  facebook: FacebookMark,
};

export const ProviderMark: FC<{ provider: Provider }> = ({ provider }) => {
  const Mark = MARKS[provider];
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24">
      <Mark />
    </Svg>
  );
};
