import { wordSet } from './formWords';

/**
 * The commonest Indian and English names. One of them marks capitalised words with no label as a
 * person's name. A labelled name never needs to be here.
 */
export const COMMON_NAMES = wordSet(`
  abdul abhishek aditya agarwal agrawal ahmad ahmed ajay akash ali amit anand anil anita anjali ankit
  ansari arjun arora arun arvind asha ashish ashok babu bai banerjee bansal basu begum bhat bhatia
  bhatt bhattacharya biswas bose chakraborty chand chandra chatterjee chaudhary chauhan chavan chopra
  choudhary chowdhury das deepa deepak desai deshmukh deshpande devi dinesh divya dubey dutta fatima
  fernandes gaikwad gandhi ganesh garg gaurav geeta ghosh gill goel gopal gowda goyal gupta hegde
  hussain iyer jadhav jain jha joshi jyoti kadam kapoor karthik kaur kavita khan khanna khatun kiran
  krishna krishnan kulkarni kumar kumari lakshmi lal mahesh malhotra malik mandal manish manoj meena
  mehta menon mishra mittal mohamed mohammad mohammed mohan mohanty mohd mukesh mukherjee murthy naidu
  naik nair narayan nath naveen nayak neha nikhil pal pandey patel pathak patil pawar pillai pooja
  pradeep prakash prasad praveen priya priyanka qureshi rahman rahul rai raj raja rajan rajesh raju
  rakesh ram raman ramesh rana rani rao ravi reddy rekha rohit roy sachin saha sahu saini sandeep
  sandhu sanjay santosh sarkar satish saxena sen sethi shah shaikh shankar sharma sheikh shetty shinde
  shukla singh sinha sneha soni srinivas srinivasan srivastava subramanian sunil sunita suresh swati
  syed thakur tiwari tripathi trivedi usha varghese varma venkatesh verma vijay vikas vikram vinod
  vishal vivek yadav
  aarav abhay abraham acharya aditi aggarwal agnihotri akhtar akshay alam alok aman amar amol amrita
  anant ananya anup anuradha anurag anusha aparna apte archana arif arya ashwin ashwini avinash ayesha
  bajaj balaji bano barman barua behera bhandari bharat bhardwaj bhaskar bhavna bhosale bibi chandran
  chawla chetan dash dey dhillon dilip dixit dsouza dwivedi farooq gautam girish gokhale govind grover
  hari harish harpreet harsh hasan hassan hema hemant ibrahim imran iqbal irfan islam ismail iyengar
  jacob jagdish jaiswal jaya jayant jena jitendra kailash kalpana kamal kamala kamath kannan kapil
  karan kartik kaushik kavya kishore kohli komal krishnamurthy kunal lalit lata latha laxmi madhu
  madhuri mahajan mahendra majumdar mamta mani manisha manju mathur maurya meenakshi meera megha mehra
  mohit mondal muhammad murali murugan nagaraj nambiar nanda nandini narayanan narendra naresh neeraj
  negi nilesh nirmala nisha nitin padma pallavi pandit pankaj parekh parmar parveen pawan prabhu pradhan
  pramod pranav prashant pratap preeti prem pushpa radha raghav rajendra rajiv rajput rama ramachandran
  ramya ranjan rashid rashmi rathod rathore ravindra rawat ritu rohan sagar sahoo sai salim sameer
  sandhya sangeeta sanjeev sarita saurabh seema sengupta seth shashi shekhar shenoy shilpa shiv shobha
  shruti shweta shyam siddharth siddiqui simran solanki sridhar subhash subramaniam sudha sudhir
  sultana suman sumit sundaram suraj surendra sushil swamy tandon tanvi tarun tyagi uma umesh vaibhav
  vandana varun venkat venkata vidya vishnu yash yogesh yusuf
  aaron adam alan alexander alice amy angela arthur bailey ben benjamin carl carol carter catherine
  charlotte chloe claire collins cooper daniela dennis diana donald donna edwards eric ethan frank gary
  grace gregory harry howard hughes ian jeffrey joan jonathan joshua julia julie justin katherine keith
  kenneth larry lauren liam lucy luis marie megan melissa mitchell morgan morris nathan nelson nicholas
  nicole noah parker perez philip phillips rebecca ronald ruth sam samantha sandra sean sharon simon
  sofia sophie stewart timothy tom tran turner victor watson
  adams alex allen amanda anderson andrew ann anna anne anthony baker barbara brian brown campbell
  carlos charles chen chris christopher clark daniel david davies davis doe edward elizabeth emily
  emma evans garcia george gonzalez hall hannah harris helen henry hernandez jack jackson james jane
  jason jennifer jessica john johnson jones jose joseph juan karen kelly kevin kim laura lee lewis
  linda lisa lopez margaret maria martin martinez mary mathew matthew michael michelle miller moore
  murphy nancy nguyen oliver olivia patricia patrick paul peter rachel richard robert roberts robinson
  rodriguez ryan samuel sara sarah scott smith stephen steven susan taylor thomas thompson walker wang
  william williams wilson wong wright zhang
`);
