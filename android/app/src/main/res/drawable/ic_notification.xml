<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.2"
        android:scaleY="0.2"
        android:translateX="0"
        android:translateY="-0.8">
        <path
            android:fillColor="#FFFFFF"
            android:fillAlpha="0.6"
            android:pathData="M44,26C30,12 5,17 5,42c0,19 12,35 27,33c8,-1 13,-8 14,-16L36,46zM76,26c14,-14 39,-9 39,16c0,19 -12,35 -27,33c-8,-1 -13,-8 -14,-16L84,46z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M59,16h2a28,28 0 0 1 28,28v4a28,28 0 0 1 -28,28h-2a28,28 0 0 1 -28,-28v-4a28,28 0 0 1 28,-28zM42.8,46a4.2,4.2 0 1 0 8.4,0a4.2,4.2 0 1 0 -8.4,0zM68.8,46a4.2,4.2 0 1 0 8.4,0a4.2,4.2 0 1 0 -8.4,0z" />
        <path
            android:strokeColor="#FFFFFF"
            android:strokeWidth="18"
            android:strokeLineCap="round"
            android:pathData="M60,62v26a15,15 0 0 0 15,15h13" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M101,103a7,7 0 1 0 14,0a7,7 0 1 0 -14,0z" />
    </group>
</vector>
