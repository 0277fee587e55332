import { Defs, Ellipse, G, RadialGradient, Stop } from "react-native-svg";

/** Soft patches of one colour. Each of `spots` is `[x, y, radiusX, radiusY]`. */
const Glow = ({ id, color, opacity, spots }) => (
    <G>
        <Defs>
            <RadialGradient id={id}>
                <Stop offset="0" stopColor={color} stopOpacity={opacity} />
                <Stop offset="0.5" stopColor={color} stopOpacity={opacity * 0.4} />
                <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
        </Defs>
        {spots.map(([cx, cy, rx, ry]) => (
            <Ellipse
                key={`${cx} ${cy}`}
                cx={cx}
                cy={cy}
                rx={rx}
                ry={ry}
                fill={`url(#${id})`}
            />
        ))}
    </G>
);

export default Glow;
