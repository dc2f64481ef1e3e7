<!-- view-shot writes to whichever cache has more free space; react-native-share's own provider covers only the internal one. -->
<paths>
    <cache-path name="cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
