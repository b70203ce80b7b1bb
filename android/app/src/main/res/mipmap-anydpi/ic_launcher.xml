<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group>
        <path
            android:fillColor="#087575"
            android:pathData="M16 0H48A16 16 0 0 1 64 16V48A16 16 0 0 1 48 64H16A16 16 0 0 1 0 48V16A16 16 0 0 1 16 0Z" />
        <path
            android:pathData="M24 12.5C22 22 25.8 32 25.4 40C25.2 43 24.8 44 25 46C25.3 49.5 28 50.8 31 50.8H48"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#5ED4D4"
            android:pathData="M35.1 13.8a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M34.7 20.4a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M34.1 27a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M34.1 33.6a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M37.9 38.6a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M44.1 40.6a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0" />
    </group>
</vector>
