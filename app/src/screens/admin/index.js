import AdminSetup from "./AdminSetupScreen";
import Areas from "./AreasScreen";
import Invite from "./InviteScreen";
import Organisation from "./OrganisationScreen";
import Users from "./UsersScreen";

export default { AdminSetup, Areas, Invite, Organisation, Users };
