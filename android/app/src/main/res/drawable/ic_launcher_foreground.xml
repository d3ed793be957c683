<!-- The paths of assets/artwork/logo.svg, scaled into the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.85" android:scaleY="0.85">
        <path android:name="floor-light" android:pathData="M44,66 H68 L86,87 H32 Z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="66"
                    android:endX="0"
                    android:endY="87"
                    android:startColor="#CC62C268"
                    android:endColor="#0062C268" />
            </aapt:attr>
        </path>
        <path android:name="doorway" android:fillColor="#62C268" android:pathData="M44,29 H68 V66 H44 Z" />
        <path android:name="door" android:fillColor="#27692D" android:pathData="M44,29 L34,25.5 V73 L44,66 Z" />
        <path android:name="handle" android:fillColor="#62C268" android:pathData="M35.6,50.5 a1.2,1.5 0 1 0 2.4,0 a1.2,1.5 0 1 0 -2.4,0 Z" />
    </group>
</vector>
