<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="-9" android:translateY="-6">
        <path
            android:pathData="M24 12.5C22 22 25.8 32 25.4 40C25.2 43 24.8 44 25 46C25.3 49.5 28 50.8 31 50.8H48"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M35.1 13.8a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M34.7 20.4a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M34.1 27a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M34.1 33.6a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M37.9 38.6a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0 M44.1 40.6a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0 -3.8 0" />
    </group>
</vector>
