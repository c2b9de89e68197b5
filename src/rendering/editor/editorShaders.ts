/** The values of the `surfaceKind` vertex attribute. */
export const SURFACE_KINDS = {
  /** Paint, with a checkerboard for empty pixels. */
  checkered: 0,
  /** Paint only. */
  cutout: 1,
  /** A faint grid on empty pixels only. */
  emptyGrid: 2,
  /** A face of the 2D texture that takes no paint. */
  dimmed: 3,
} as const;

/** Skin pixels are opaque or transparent, so two other alpha values can mark the footprint. */
export const FOOTPRINT_ALPHAS = { empty: 64, painted: 191 } as const;

export const SKIN_VERTEX_SHADER = /* glsl */ `
  in vec2 texel;
  in vec4 texelBounds;
  in vec4 edgeOpacities;
  in vec3 emptyColor;
  in float gridOpacity;
  in float surfaceKind;
  out vec2 vTexel;
  out vec4 vTexelBounds;
  out vec4 vEdgeOpacities;
  out vec3 vEmptyColor;
  out float vGridOpacity;
  out float vSurfaceKind;

  void main() {
    vTexel = texel;
    vTexelBounds = texelBounds;
    vEdgeOpacities = edgeOpacities;
    vEmptyColor = emptyColor;
    vGridOpacity = gridOpacity;
    vSurfaceKind = surfaceKind;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

/** Colors stay in sRGB from the texture to the screen. The output has premultiplied alpha. */
export const SKIN_FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D skin;
  uniform float pixelRatio;
  in vec2 vTexel;
  in vec4 vTexelBounds;
  in vec4 vEdgeOpacities;
  in vec3 vEmptyColor;
  in float vGridOpacity;
  in float vSurfaceKind;

  const vec3 DARK_LINE = vec3(0.03, 0.08, 0.06);
  const vec3 LIGHT_LINE = vec3(1.0);
  const vec3 GRAY_LINE = vec3(0.7);
  const vec3 LUMA_WEIGHTS = vec3(0.3, 0.59, 0.11);

  bool isInFootprint(vec2 center) {
    if (any(lessThan(center, vTexelBounds.xy)) || any(greaterThan(center, vTexelBounds.zw))) {
      return false;
    }
    int alpha = int(texelFetch(skin, ivec2(center), 0).a * 255.0 + 0.5);
    return alpha == ${FOOTPRINT_ALPHAS.empty} || alpha == ${FOOTPRINT_ALPHAS.painted};
  }

  // Distances in dp to the left, top, right and bottom of a rectangle of the texture.
  vec4 getEdgeDistances(vec4 bounds, vec2 texelSize) {
    return vec4(vTexel - bounds.xy, bounds.zw - vTexel) * texelSize.xyxy;
  }

  vec4 drawEdges(vec4 color, vec3 lineColor, vec4 distances, vec4 widths, vec4 opacities) {
    vec4 coverage = clamp((widths - distances) * pixelRatio + 0.5, 0.0, 1.0) * opacities;
    float opacity = max(max(coverage.x, coverage.y), max(coverage.z, coverage.w));
    return mix(color, vec4(lineColor, 1.0), opacity);
  }

  void main() {
    vec2 changeX = dFdx(vTexel);
    vec2 changeY = dFdy(vTexel);
    vec2 texelSize = inversesqrt(changeX * changeX + changeY * changeY + 1e-10) / pixelRatio;
    // Multisampling evaluates vTexel outside the face, where another face's pixels lie.
    vec2 center = floor(clamp(vTexel, vTexelBounds.xy + 0.5, vTexelBounds.zw - 0.5)) + 0.5;
    vec4 paint = texelFetch(skin, ivec2(center), 0);
    bool isPainted = paint.a > 0.5;
    int kind = int(vSurfaceKind + 0.5);
    if (kind == (isPainted ? ${SURFACE_KINDS.emptyGrid} : ${SURFACE_KINDS.cutout})) discard;

    vec3 checker = vEmptyColor * (1.0 - 0.1 * mod(center.x + center.y, 2.0));
    vec4 color = vec4(isPainted ? paint.rgb : checker, 1.0);
    vec4 pixelDistances = getEdgeDistances(vec4(center - 0.5, center + 0.5), texelSize);
    vec4 faceDistances = getEdgeDistances(vTexelBounds, texelSize);
    // Lines would fill pixels that are only a few dp wide.
    vec4 gridOpacities = vGridOpacity * smoothstep(2.0, 9.0, texelSize).xyxy;

    if (kind == ${SURFACE_KINDS.emptyGrid}) {
      // A light line beside a dark one is visible over any Base color.
      vec4 opacities = vec4(gridOpacities.xy, 0.0, 0.0);
      color = drawEdges(vec4(0.0), LIGHT_LINE, pixelDistances, vec4(0.7), opacities);
      color = drawEdges(color, DARK_LINE, pixelDistances, vec4(0.7), opacities.zwxy);
    } else if (vGridOpacity > 0.0) {
      vec3 lineColor = dot(color.rgb, LUMA_WEIGHTS) > 0.25 ? DARK_LINE : GRAY_LINE;
      color = drawEdges(color, lineColor, pixelDistances, vec4(0.4), gridOpacities);
    }
    // Without light edges, an unlit black skin is a flat silhouette.
    vec3 edgeColor = isPainted && dot(paint.rgb, LUMA_WEIGHTS) < 0.13 ? GRAY_LINE : DARK_LINE;
    color = drawEdges(color, edgeColor, faceDistances, 0.4 + 0.7 * vEdgeOpacities, vEdgeOpacities);
    if (kind == ${SURFACE_KINDS.dimmed}) color *= isPainted ? 0.35 : 0.16;

    if (isInFootprint(center)) {
      vec4 isOutline = vec4(
        !isInFootprint(center - vec2(1.0, 0.0)),
        !isInFootprint(center - vec2(0.0, 1.0)),
        !isInFootprint(center + vec2(1.0, 0.0)),
        !isInFootprint(center + vec2(0.0, 1.0))
      );
      vec4 widths = min(texelSize * 0.12, 1.1).xyxy;
      color = drawEdges(color, LIGHT_LINE, pixelDistances, 2.0 * widths, isOutline);
      color = drawEdges(color, DARK_LINE, pixelDistances, widths, isOutline);
    }
    gl_FragColor = color;
  }
`;

export const STAGE_VERTEX_SHADER = /* glsl */ `
  void main() {
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }
`;

export const STAGE_FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 fillColor;
  uniform vec3 lineColor;
  uniform float cellSize;
  uniform float lineWidth;

  void main() {
    vec2 offset = mod(gl_FragCoord.xy, cellSize);
    gl_FragColor = vec4(min(offset.x, offset.y) < lineWidth ? lineColor : fillColor, 1.0);
  }
`;
