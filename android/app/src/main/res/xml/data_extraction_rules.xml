<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- A direct move to a new phone keeps the records. It leaves the keychain's store, whose key cannot follow. -->
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
