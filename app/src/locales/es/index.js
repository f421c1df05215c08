import account from "./account.json";
import common from "./common.json";
import guests from "./guests.json";
import support from "./support.json";

export default { account, common, guests, support };
