const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications asks for Apple's push service, which local notifications do not need.
// Listed first in app.json, because a plugin listed earlier edits the file later.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
