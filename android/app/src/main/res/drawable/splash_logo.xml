<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="84"
        android:translateY="84">
        <path
            android:fillColor="#08875D"
            android:pathData="M44,26C30,12 5,17 5,42c0,19 12,35 27,33c8,-1 13,-8 14,-16zM76,26c14,-14 39,-9 39,16c0,19 -12,35 -27,33c-8,-1 -13,-8 -14,-16z" />
        <path
            android:fillColor="#34D399"
            android:pathData="M59,16h2a28,28 0 0 1 28,28v4a28,28 0 0 1 -28,28h-2a28,28 0 0 1 -28,-28v-4a28,28 0 0 1 28,-28z" />
        <path
            android:strokeColor="#34D399"
            android:strokeWidth="18"
            android:strokeLineCap="round"
            android:pathData="M60,62v26a15,15 0 0 0 15,15h13" />
        <path
            android:fillColor="#FFC700"
            android:pathData="M101,103a7,7 0 1 0 14,0a7,7 0 1 0 -14,0z" />
        <path
            android:fillColor="#06281C"
            android:pathData="M42.8,46a4.2,4.2 0 1 0 8.4,0a4.2,4.2 0 1 0 -8.4,0zM68.8,46a4.2,4.2 0 1 0 8.4,0a4.2,4.2 0 1 0 -8.4,0z" />
        <path
            android:strokeColor="#08875D"
            android:strokeWidth="2.6"
            android:strokeLineCap="round"
            android:pathData="M56,72h8M56,80h8" />
    </group>
</vector>
