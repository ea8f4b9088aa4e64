import { buildEllipsePath, type PortraitLayer } from './portraitLayer';

export const EYE_OUTLINE =
  'M113 229C121 221 130 218 139 218C150 218 159 225 165 235C156 237 148 240 138 240C128 240 119 236 113 229Z';

export const eyeSocketLayers: PortraitLayer[] = [
  {
    path: 'M106 226C118 208 152 204 168 232L138 238Z',
    color: 'eyeshadow',
    blur: 4.5,
    opacity: 0.6,
  },
  {
    path: 'M113 222C126 209 151 209 163 227',
    color: 'skinLine',
    strokeWidth: 1.1,
    blur: 0.5,
    opacity: 0.65,
  },
  {
    path: 'M113 231C123 243 146 244 162 238',
    color: 'eyeshadow',
    strokeWidth: 3,
    blur: 2,
    opacity: 0.55,
  },
];

export const eyeballLayers: PortraitLayer[] = [
  { path: EYE_OUTLINE, color: 'eyeWhite' },
  { path: buildEllipsePath(164, 234, 4), color: 'blush', blur: 1 },
  { path: buildEllipsePath(140, 227.5, 11.5), color: 'iris' },
  { path: buildEllipsePath(140, 233, 7, 4), color: 'irisLight', blur: 2 },
  {
    path: buildEllipsePath(140, 227.5, 11.2),
    color: 'lash',
    strokeWidth: 1.3,
    opacity: 0.8,
  },
  { path: buildEllipsePath(140, 227.5, 5), color: 'lash' },
  {
    path: 'M113 229C126 214 152 214 165 234',
    color: 'lash',
    strokeWidth: 7,
    blur: 2.5,
    opacity: 0.45,
  },
  {
    path: buildEllipsePath(140, 224, 2.2, 1.7),
    color: 'highlight',
    opacity: 0.9,
  },
];

export const lashLayers: PortraitLayer[] = [
  {
    path: 'M165 235C159 225 150 219.5 139 219.5C129 219.5 121 223 114 230.5Q108 228 103 222Q109 224.5 114 223C121 218 130 216 139 216.3C151 216.8 160 224 165 235Z',
    color: 'lash',
  },
  {
    path: 'M116 224Q110 223 106 218Q111 221 118 221ZM120 221Q114 220 111 214.5Q116 218.5 123 219ZM125 219.5Q120 218 117 212.5Q122 216.5 128 217.5ZM131 218Q126 216.5 124 211.5Q128 215.5 134 217ZM137 217.5Q133 215.5 132 211.5Q135 215 140 217Z',
    color: 'lash',
  },
  {
    path: 'M114 230.5C120 237 129 240.3 138 240.3C147 240.3 155 237.5 164 235.5',
    color: 'skinLine',
    strokeWidth: 1,
    opacity: 0.8,
  },
];

export const noseLayers: PortraitLayer[] = [
  {
    path: 'M174 216C185 234 185 262 179 288',
    color: 'skinShade',
    strokeWidth: 7,
    blur: 5.5,
    opacity: 0.5,
    isMirrored: true,
  },
  {
    path: 'M195 232V290',
    color: 'skinLight',
    strokeWidth: 7,
    blur: 3.5,
    opacity: 0.9,
  },
  {
    path: 'M173 303Q195 310 217 303Q208 317 195 318Q182 317 173 303Z',
    color: 'skinShade',
    blur: 3,
    opacity: 0.85,
  },
  {
    path: 'M175 292C168 298 168 307 176 310',
    color: 'skinLine',
    strokeWidth: 1.5,
    blur: 0.9,
    opacity: 0.55,
    isMirrored: true,
  },
  {
    path: 'M177 308C180 304 186 306 190 311.5C185 310 181 310 177 308Z',
    color: 'skinLine',
    blur: 0.7,
    isMirrored: true,
  },
  { path: buildEllipsePath(195, 296, 6, 4.5), color: 'skinLight', blur: 2.5 },
];

export const lipLayers: PortraitLayer[] = [
  {
    path: 'M195 321V335',
    color: 'skinShade',
    strokeWidth: 6,
    blur: 2.5,
    opacity: 0.35,
  },
  {
    path: buildEllipsePath(195, 376, 20, 5),
    color: 'skinShade',
    blur: 4,
    opacity: 0.7,
  },
  {
    path: 'M154 346H236C227 362 212 371 195 371C178 371 163 362 154 346Z',
    color: 'lowerLip',
    blur: 0.5,
  },
  {
    path: 'M152 344.5C166 343.5 176 336 186 336Q191 336.5 195 339.5Q199 336.5 204 336C214 336 224 343.5 238 344.5C222 352 208 350 195 354C182 350 168 352 152 344.5Z',
    color: 'upperLip',
    blur: 0.5,
  },
  {
    path: 'M149 342C164 350 182 348.5 195 352.5C208 348.5 226 350 241 342C228 353 208 352 195 354.5C182 352 162 353 149 342Z',
    color: 'lipLine',
    blur: 0.4,
  },
  {
    path: buildEllipsePath(195, 361.5, 13, 2.4),
    color: 'highlight',
    blur: 2.4,
    opacity: 0.4,
  },
];
