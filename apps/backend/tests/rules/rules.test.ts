// The suites share one file, so that one coverage report spans them.
// Their tests run one at a time: of concurrent writes by one client, the wrong one can be denied.
import "./reads.suite"
import "./owner-writes.suite"
import "./server-writes.suite"
import "./write-conditions.suite"
import "./coverage.suite"
// The report lists each value of each expression, so these many cases would make it slow to build.
import "./denied-writes.suite"
