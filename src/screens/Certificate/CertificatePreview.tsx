import { ActivityIndicator, View } from 'react-native';
import Svg, { Image, Path, Text } from 'react-native-svg';
import { PAGE, type PageElement } from '../../services/certificate/elements';
import { useTheme } from '../../theme/theme';
import { fontFamilies } from '../../theme/tokens';

function ElementView({ element }: { element: PageElement }) {
  switch (element.type) {
    case 'path':
      return (
        <Path
          d={element.path}
          transform={`translate(${element.x} ${element.y}) scale(${element.scale ?? 1})`}
          fill={element.fill ?? 'none'}
          stroke={element.stroke}
          strokeWidth={element.strokeWidth}
          strokeLinecap="round"
        />
      );
    case 'text':
      return (
        <Text
          x={element.centerX}
          y={element.baselineY}
          textAnchor="middle"
          fontFamily={fontFamilies[element.font]}
          fontSize={element.fontSize}
          letterSpacing={element.letterSpacing}
          fill={element.color}
        >
          {element.text}
        </Text>
      );
    case 'image': {
      const { dataUrl, x, y, width, height } = element;
      return <Image href={dataUrl} x={x} y={y} width={width} height={height} />;
    }
  }
}

interface CertificatePreviewProps {
  elements: PageElement[];
  label: string;
  isLoading?: boolean;
}

/** Draws the PDF's own elements, since Android cannot show a PDF inside the app. */
export function CertificatePreview({ elements, label, isLoading }: CertificatePreviewProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-busy={isLoading}
      className="w-full rounded-sm bg-paper"
      style={{
        aspectRatio: PAGE.width / PAGE.height,
        boxShadow: `0 10px 20px -12px ${colors.scrim}`,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE.width} ${PAGE.height}`}>
        {elements.map((element, index) => (
          <ElementView key={index} element={element} />
        ))}
      </Svg>
      {isLoading && (
        <View className="absolute inset-x-0 top-0 h-3/4 justify-center">
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
      )}
    </View>
  );
}
