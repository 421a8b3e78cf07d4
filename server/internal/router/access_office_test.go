package router_test

import "hudur.app/server/internal/api"

var officeAccessCases = map[string]accessCase{
	"getOfficeSummary": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/office/summary"}
	}},
	"updateMasjid": {adminPolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/office/masjid", body: api.MasjidSettings{Name: "Masjid Quba", Timezone: "Europe/Oslo"}}
	}},
}
